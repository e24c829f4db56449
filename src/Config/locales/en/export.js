export default {
    title: "Export",
    format: "Format",
    formats: {
        csv: "CSV",
        text: "Text",
        pdf: "PDF",
    },
    preview: "Preview",
    rowCount_one: "{{count}} row",
    rowCount_other: "First {{shownCount}} of {{count, number}} rows",
    save: "Save to files",
    share: "Share",
    preparing: "Preparing the file",
    outcomes: {
        share: {
            completed: "File shared",
            cancelled: "Share sheet closed",
        },
        save: {
            completed: "File saved",
            cancelled: "Saving was cancelled",
        },
    },
};
