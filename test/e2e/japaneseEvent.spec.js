import {
    fillField,
    getButton,
    getDialog,
    getFigure,
    getText,
    openTab,
    pressButton,
    selectRadio,
    typeOnKeypad,
} from "./support/controls";
import { chooseFile, downloadFile } from "./support/files";
import { expect, test } from "./support/fixtures";
import { getTile } from "./support/register";

const BOOK = { name: "夜行列車 第3巻", price: 700 };
const POSTCARD = { name: "ポストカード", price: "１００円" };
const CONSIGNED_BOOK = { name: "森のきのこ手帖", price: 500 };

const addProducts = async page => {
    await pressButton(page, "頒布物を登録");
    for (const { name, price } of [BOOK, POSTCARD, CONSIGNED_BOOK]) {
        await pressButton(page, "頒布物を追加");
        await fillField(page, "タイトル・品名", name);
        await fillField(page, "頒布価格", price);
        await pressButton(page, "保存");
        await expect(page.getByRole("button", { name })).toBeVisible();
    }
    await pressButton(page, "戻る");
};

const createEvent = async page => {
    await pressButton(page, "イベントを作成");
    await fillField(page, "イベント名", "夏の創作市");
    await fillField(page, "つり銭準備金", 5000);
    await pressButton(page, "保存");
};

const enterBroughtCounts = async page => {
    await pressButton(page, "搬入数を入力");
    await pressButton(page, `搬入数を入力: ${BOOK.name}`);
    await typeOnKeypad(page, 30);
    await pressButton(page, "保存して次へ");
    await expect(getDialog(page, "搬入数を入力")).toContainText(POSTCARD.name);
    await typeOnKeypad(page, 20);
    await pressButton(page, "保存して次へ");
    await expect(getDialog(page, "搬入数を入力")).toContainText(CONSIGNED_BOOK.name);
    await typeOnKeypad(page, 5);
    await pressButton(page, "保存");
};

const markConsignment = async page => {
    await pressButton(page, /^森のきのこ手帖, 搬入数 5,/);
    await pressButton(page, /^委託/);
    await fillField(page, "委託元", "きのこ書房");
    await pressButton(page, "保存");
};

const recordSampleCopy = async page => {
    await pressButton(page, `調整: ${BOOK.name}`);
    await selectRadio(page, "見本誌");
    await pressButton(page, "保存");
    await expect(getButton(page, /^夜行列車 第3巻, .+, 残数 29$/)).toBeVisible();
};

const openEvent = async page => {
    await openTab(page, "レジ");
    await pressButton(page, "頒布開始");
};

const sellWithChange = async page => {
    await getTile(page, BOOK.name).click();
    await getTile(page, CONSIGNED_BOOK.name).click();
    await pressButton(page, "¥1,000");
    await pressButton(page, "¥1,000");
    await pressButton(page, "会計完了");
    await expect(getText(page, "おつり ¥800")).toBeVisible();
};

const sellWithFreeCopy = async page => {
    await getTile(page, BOOK.name).click();
    await getTile(page, POSTCARD.name).click();
    await pressButton(page, /^カート, 2点/);
    await page.getByRole("checkbox", { name: `無料で渡す: ${POSTCARD.name}` }).click();
    await pressButton(page, "ちょうど");
    await expect(getButton(page, "お預かり ¥700")).toBeVisible();
    await pressButton(page, "会計完了");
    await expect(getText(page, "合計 ¥700 · お預かり ¥700")).toBeVisible();
};

const sellAndFixSale = async page => {
    await getTile(page, BOOK.name).click();
    await pressButton(page, "ちょうど");
    await pressButton(page, "会計完了");
    await pressButton(page, "打ち直す");
    await pressButton(page, "カートに戻す");
    await getTile(page, POSTCARD.name).click();
    await expect(getButton(page, "お預かり ¥800")).toBeVisible();
    await pressButton(page, "会計完了");
    await expect(getText(page, "合計 ¥800 · お預かり ¥800")).toBeVisible();
};

const closeEvent = async page => {
    await pressButton(page, "頒布を終了してレジ締め");
    await pressButton(page, "頒布終了");
    await expect(page.getByRole("heading", { name: "レジ締め" })).toBeVisible();
};

const countCash = async page => {
    await pressButton(page, /^現金確認/);
    await fillField(page, "¥1,000", 7);
    await fillField(page, "¥100", 7);
    await expect(getFigure(page, "計算上の現金 ¥7,700")).toBeVisible();
    await pressButton(page, "確認結果を保存");
    await expect(getButton(page, "現金確認 一致")).toBeVisible();
};

const countStock = async page => {
    await pressButton(page, /^在庫確認/);
    await fillField(page, BOOK.name, 26);
    await fillField(page, POSTCARD.name, 18);
    await fillField(page, CONSIGNED_BOOK.name, 4);
    await pressButton(page, "確認結果を保存");
    await expect(getButton(page, /^在庫確認 .+ · 一致$/)).toBeVisible();
};

const addExpense = async page => {
    await pressButton(page, "経費 なし");
    await pressButton(page, "経費を追加");
    await fillField(page, "金額", 1500);
    await pressButton(page, "保存");
    await expect(getFigure(page, "収支 ¥700")).toBeVisible();
    await pressButton(page, "戻る");
};

const shareConsignorStatement = async page => {
    await pressButton(page, "委託 精算額 ¥500");
    const { buffer } = await downloadFile(page, /^精算書を共有/);
    expect(buffer.toString("utf8")).toContain("委託精算書（きのこ書房 様）");
    await pressButton(page, "戻る");
};

const downloadBackup = async page => {
    await pressButton(page, /^バックアップ/);
    const file = await downloadFile(page, "ファイルに保存");
    await expect(getButton(page, /^バックアップ 前回/)).toBeVisible();
    await pressButton(page, "完了");
    return { ...file, mimeType: "application/json" };
};

const restoreBackup = async (page, file) => {
    await openTab(page, "設定");
    await pressButton(page, "復元");
    await chooseFile(page, /^バックアップファイルを選ぶ/, file);
    await pressButton(page, "復元する");
};

test.use({ locale: "ja-JP" });

test("a whole event in Japanese, from a fresh install to close-out, backup and restore", async ({
    page,
}) => {
    test.slow();
    await page.goto("/");

    await addProducts(page);
    await createEvent(page);
    await enterBroughtCounts(page);
    await markConsignment(page);
    await recordSampleCopy(page);

    await openEvent(page);
    await sellWithChange(page);
    await sellWithFreeCopy(page);
    await sellAndFixSale(page);

    await closeEvent(page);
    await countCash(page);
    await countStock(page);
    await addExpense(page);
    await shareConsignorStatement(page);
    const backupFile = await downloadBackup(page);

    // The sample database stands in for a second phone with other data.
    await page.goto("/?sample");
    await restoreBackup(page, backupFile);

    await openTab(page, "集計");
    await expect(getFigure(page, "売上合計 ¥2,700")).toBeVisible();
    await expect(getFigure(page, "会計数 3")).toBeVisible();
    await expect(getFigure(page, "頒布数 6 うち無料 1")).toBeVisible();
});
