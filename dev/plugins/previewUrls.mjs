/** Prints the address of each preview database when the dev server starts. */
export const createPreviewUrlsPlugin = () => ({
    name: "preview-urls",
    configureServer: server => {
        server.printUrls = () => {
            const [url] = server.resolvedUrls.local;
            server.config.logger.info(`  Fresh install:  ${url}`);
            server.config.logger.info(`  Sample circle:  ${url}?sample`);
        };
    },
});
