import { text } from "node:stream/consumers";
import { chromium } from "@playwright/test";
import { getChromiumPath } from "../chromium.mjs";

const printPdf = async html => {
    const browser = await chromium.launch({ executablePath: getChromiumPath() });
    try {
        const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
        await page.route("**", route => route.abort());
        await page.setContent(html);
        return await page.pdf({ format: "A4", preferCSSPageSize: true, printBackground: true });
    } finally {
        await browser.close();
    }
};

const handlePdfRequest = async (request, response) => {
    if (request.method !== "POST" || request.headers["sec-fetch-site"] !== "same-origin") {
        response.statusCode = 403;
        response.end("Expected a same-origin POST request");
        return;
    }
    const pdf = await printPdf(await text(request));
    response.setHeader("Content-Type", "application/pdf");
    response.end(pdf);
};

const addPdfRoute = server => {
    server.middlewares.use("/pdf", (request, response, next) =>
        handlePdfRequest(request, response).catch(next),
    );
};

/** Serves `POST /pdf`, which prints the HTML in the request body. */
export const createPdfPlugin = () => ({
    name: "pdf",
    configureServer: addPdfRoute,
    configurePreviewServer: addPdfRoute,
});
