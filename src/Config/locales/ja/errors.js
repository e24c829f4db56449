import { MAX_BACKUP_MEGABYTES, MAX_TOTAL_COVER_MEGABYTES } from "../../limits";

export default {
    WRITE_FAILED: "保存できませんでした。データは変更されていません。もう一度お試しください。",
    DISK_FULL:
        "端末の空き容量が足りず、保存できませんでした。空きを作ってからもう一度お試しください。",
    INVALID_INPUT: "入力できる範囲を超えているため、保存できませんでした。",
    EVENT_NOT_OPEN: "このイベントは開催中ではないため、保存できませんでした。",
    ANOTHER_EVENT_OPEN: "ほかのイベントが開催中です。先に頒布を終了してください。",
    EVENT_HAS_SALES: "会計の記録（取り消し済みを含む）があるイベントは削除できません。",
    PRODUCT_HAS_SALES: "会計の記録がある頒布物は削除できません。",
    PRODUCT_ARCHIVED:
        "「{{name}}」はアーカイブ済みです。打ち直すには、先にアーカイブから戻してください。",
    PRODUCT_KIND_LOCKED: "在庫や会計の記録がある頒布物は、セットと単品を切り替えられません。",
    NESTED_SET: "セットに含まれる頒布物は、セットにできません。",
    SET_EMPTY: "セットの内容が空です。先に内容を追加して保存してください。",
    SET_HAS_NO_STOCK: "セット自体には在庫がありません。中身の頒布物に入力してください。",
    LINE_QUANTITY_LIMIT: "1行に入れられるのは{{max}}点までです。",
    TOTAL_MISMATCH:
        "合計が変わったため、保存していません。金額を確認してもう一度会計してください。",
    PAYMENT_INVALID: "お預かりが合計に足りないため、保存していません。",
    CART_NOT_EMPTY: "先に今のカートを会計するか、空にしてください。",
    IMAGE_UNUSABLE: "この画像は使えません。別の画像を選んでください。",
    COVER_STORAGE_FULL: `表紙画像が上限の${MAX_TOTAL_COVER_MEGABYTES}MBに達しました。ほかの頒布物の表紙を外してください。`,
    EXPORT_FAILED: "ファイルを書き出せませんでした。データは変更されていません。",
    PDF_FAILED: "PDFを作成できませんでした。もう一度試すか、テキストで書き出してください。",
    PDF_TIMEOUT:
        "PDFの作成が時間内に終わりませんでした。もう一度試すか、イベントごとに書き出してください。",
    BACKUP_TOO_LARGE: `データがバックアップの上限（${MAX_BACKUP_MEGABYTES}MB）を超えるため、作成できませんでした。表紙画像を外すと小さくなります。`,
    AUTOMATIC_BACKUP_FAILED:
        "変更は保存済みですが、自動バックアップに失敗しました。設定からバックアップしてください。",
    RESTORE_FAILED: "復元できませんでした。データは変更されていません。",
};
