export default {
    required: "入力してください。",
    nameRequired: "名前を入力してください。",
    dateRequired: "日付を選んでください。",
    reasonRequired: "理由を選ぶか入力してください。",
    componentsRequired: "セットの内容を1つ以上追加してください。",
    tooLong: "{{max}}文字以内で入力してください。",
    integerRange: "{{min}}〜{{max}}の整数を入力してください。",
    formRejected: "赤く表示された項目を確認してください。",
};
