import { test as baseTest, expect } from "@playwright/test";
import keyBy from "lodash/keyBy";
import mapValues from "lodash/mapValues";
import { EVENTS } from "../../../dev/sample/events";
import { PRODUCTS } from "../../../dev/sample/products";
import { i18n } from "../../../src/Config/i18n";
import { createCaptureFunctions } from "./capture";
import { createControls } from "./controls";
import { createNavigation } from "./navigation";

const FIXED_TIME = new Date("2027-08-15T15:24:00+09:00");

/** React logs an error that reaches an error boundary. Only this message may be logged. */
export const CRASH_MESSAGE = "injected crash";

const getNames = (recordsById, language) => mapValues(recordsById, ({ name }) => name[language]);

export const test = baseTest.extend({
    /** The names of the sample products and events in the variant's language, keyed by id. */
    productNames: ({ locale }, provide) => provide(getNames(PRODUCTS, locale)),
    eventNames: ({ locale }, provide) => provide(getNames(keyBy(EVENTS, "id"), locale)),

    /** Drives the preview, and fails the scenario on any console error or warning. */
    app: async ({ page, locale }, provide, testInfo) => {
        const consoleMessages = [];
        page.on("pageerror", error => consoleMessages.push(error.message));
        page.on("console", message => {
            if (["error", "warning"].includes(message.type())) {
                consoleMessages.push(message.text());
            }
        });
        await page.clock.setFixedTime(FIXED_TIME);
        const t = i18n.getFixedT(locale);
        const controls = createControls(page, t);

        await provide({
            t,
            ...controls,
            ...createNavigation(page, t, controls),
            ...createCaptureFunctions(page, testInfo.project.name),
            // dev/sqliteMonitor.js describes a `fault`.
            setFault: fault =>
                page.evaluate(value => {
                    window.sqliteMonitor.fault = value;
                }, fault),
            relaunchWithFault: async fault => {
                await page.addInitScript(value => {
                    window.sqliteMonitor = { fault: value };
                }, fault);
                await page.reload();
            },
        });

        expect(consoleMessages.filter(text => !text.includes(CRASH_MESSAGE))).toEqual([]);
    },
});
