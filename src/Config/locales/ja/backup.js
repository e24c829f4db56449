import { MAX_BACKUP_MEGABYTES } from "../../limits";

export default {
    title: "バックアップ",
    description: "イベント・頒布物・表紙・在庫・会計・設定を1つのファイルに保存します。",
    onlyOnDevice:
        "データはこの端末の中にしかありません。バックアップは別の場所に保管してください。",
    lastSaved: "前回 {{time}}",
    neverSaved: "まだバックアップしていません",
    restore: "復元",
    chooseFile: "バックアップファイルを選ぶ",
    chooseFileDescription: "復元前に内容を確認できます",
    checking: "ファイルを確認中",
    automatic: "自動バックアップ",
    noAutomatic: "自動バックアップなし",
    automaticHint:
        "頒布終了時・レジ締めの入力後・復元前に、それぞれ自動で保存します。最新の{{max}}件がこの端末に残ります。",
    triggers: {
        eventClosed: "頒布終了時",
        reconciled: "レジ締めの後",
        beforeRestore: "復元の前",
    },
    notRecognised: "ファイルを認識できません",
    causes: {
        notBackup: "はんぷ帳のバックアップではありません。",
        damaged: "このバックアップは破損しています。",
        newerVersion: "新しいバージョンで作られたバックアップです。先にアプリを更新してください。",
        tooLarge: `ファイルが大きすぎます。上限は${MAX_BACKUP_MEGABYTES}MBです。`,
        unreadable: "はんぷ帳のバックアップではないか、読み込めないファイルです。",
    },
    noSpaceTitle: "空き容量が足りません",
    noSpaceMessage: "端末の空き容量を増やしてから、もう一度ファイルを選んでください。",
    confirmTitle: "このバックアップを復元しますか？",
    confirmMessage:
        "今のデータはすべて置き換わります。その前に、今のデータを自動バックアップに保存します。",
    savedAt: "{{time}} に保存",
    inBackup: "バックアップ",
    current: "現在",
    records: {
        events: "イベント",
        products: "頒布物",
        sales: "会計",
    },
    confirm: "復元する",
    restoring: "復元中",
    restored: "バックアップを復元しました",
};
