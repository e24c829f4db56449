module.exports = {
    arrowParens: "avoid",
    printWidth: 100,
    singleQuote: false,
    tabWidth: 4,
    trailingComma: "all",
};
