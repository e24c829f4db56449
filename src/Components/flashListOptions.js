export const FLASH_LIST_OPTIONS = {
    // By default FlashList scrolls to keep a row in view, which would hide rows inserted above it.
    maintainVisibleContentPosition: { disabled: true },
    // About one row of tiles beyond each edge, so that a list has less to mount when it opens.
    drawDistance: 160,
    // Each batch of rows costs a layout pass, and the default batch is two rows.
    overrideProps: { initialDrawBatchSize: 12 },
};
