import { closeEvent } from "../../../src/Api/events";
import { renderApp } from "../../helpers/app";
import { pressControl } from "../../helpers/controls";
import { createSellingDevice } from "../../helpers/devices";
import { openTab } from "../../helpers/navigation";
import { launchRegister } from "../../helpers/register";

const countHeldLocks = ({ wakeLock }) =>
    wakeLock.acquireLock.mock.calls.length - wakeLock.releaseLock.mock.calls.length;

test("Register holds the wake lock with an open event", async () => {
    const { services } = await launchRegister();

    expect(countHeldLocks(services)).toBe(1);
});

test.each([
    ["Stock", "tab"],
    ["Sales", "button"],
])("opening %s releases the wake lock", async (name, role) => {
    const { services } = await launchRegister();

    await pressControl(name, role);

    expect(countHeldLocks(services)).toBe(0);
});

test("returning to Register acquires the wake lock again", async () => {
    const { services } = await launchRegister();
    await openTab("Settings");

    await openTab("Register");

    expect(countHeldLocks(services)).toBe(1);
});

test("Register holds no wake lock after “Keep screen on” is turned off", async () => {
    const { services } = await launchRegister();
    await openTab("Settings");

    await pressControl("Keep screen on", "switch");
    await openTab("Register");

    expect(countHeldLocks(services)).toBe(0);
});

test("Register holds no wake lock with a closed event", async () => {
    const { services, database, event } = await createSellingDevice();
    await closeEvent(database, event.id);

    await renderApp(services);

    expect(countHeldLocks(services)).toBe(0);
});
