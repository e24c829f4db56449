export default {
    listTitle: "Sales",
    detailTitle: "Sale detail",
    emptyTitle: "No sales yet",
    emptyMessage: "Completed sales appear here.",
    goToRegister: "Go to Register",
    status: {
        completed: "Completed",
        voided: "Voided",
    },
    received: "Received",
    change: "Change",
    freeLine: "Free copy",
    paymentMethod: "Payment method",
    paymentMethods: {
        cash: "Cash",
        cashless: "Cashless",
    },
    void: "Void",
    voidTitle: "Void this sale?",
    voidMessage:
        "{{total}} leaves your totals and the items return to stock. The sale stays listed, struck through.",
    voidClosedEvent: "This event is closed. Voiding changes its final totals.",
    voidConfirm: "Void sale",
    voidedAt: "Voided {{time}}",
    noReason: "No reason given",
    fix: "Fix sale",
    fixTitle: "Fix this sale?",
    fixMessage:
        "The {{total}} sale is voided and its items return to the cart. Correct them, then complete it again.",
    fixConfirm: "Return to cart",
    fixReason: "Returned to the cart",
};
