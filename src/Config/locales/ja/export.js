export default {
    title: "書き出し",
    format: "形式",
    formats: {
        csv: "CSV",
        text: "テキスト",
        pdf: "PDF",
    },
    preview: "プレビュー",
    rowCount: "全{{count, number}}行のうち先頭{{shownCount}}行",
    save: "ファイルに保存",
    share: "共有",
    preparing: "ファイルを作成中",
    outcomes: {
        share: {
            completed: "共有しました",
            cancelled: "共有画面を閉じました",
        },
        save: {
            completed: "ファイルに保存しました",
            cancelled: "保存をキャンセルしました",
        },
    },
};
