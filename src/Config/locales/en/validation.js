export default {
    required: "Enter a value.",
    nameRequired: "Enter a name.",
    dateRequired: "Choose a date.",
    reasonRequired: "Choose or enter a reason.",
    componentsRequired: "Add at least one product to the set.",
    tooLong: "Use {{max}} characters or fewer.",
    integerRange: "Enter a whole number from {{min}} to {{max}}.",
    formRejected: "Check the fields marked in red.",
};
