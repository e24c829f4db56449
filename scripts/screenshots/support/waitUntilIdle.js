const IDLE_FRAME_COUNT = 6;

/** Resolves after IDLE_FRAME_COUNT consecutive frames with no DOM change and no SQL statement. */
export const waitUntilIdle = page =>
    page.evaluate(async requiredFrameCount => {
        let idleFrameCount = 0;
        const observer = new MutationObserver(() => (idleFrameCount = 0));
        observer.observe(document.body, {
            subtree: true,
            childList: true,
            attributes: true,
            characterData: true,
        });
        while (idleFrameCount < requiredFrameCount) {
            await new Promise(requestAnimationFrame);
            idleFrameCount =
                window.sqliteMonitor.pendingStatementCount > 0 ? 0 : idleFrameCount + 1;
        }
        observer.disconnect();
    }, IDLE_FRAME_COUNT);
