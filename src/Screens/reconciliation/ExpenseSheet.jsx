import { useState } from "react";
import { View } from "react-native";
import AmountField from "../../Components/AmountField";
import Button from "../../Components/Button";
import Chip from "../../Components/Chip";
import DeleteDialog from "../../Components/DeleteDialog";
import Field from "../../Components/Field";
import FormSheet from "../../Components/FormSheet";
import { layout } from "../../Components/layoutStyles";
import TextField from "../../Components/TextField";
import { EXPENSE_CATEGORIES, expenseSchema } from "../../Domain/expenses";
import { useCreateExpense, useDeleteExpense, useUpdateExpense } from "../../Hooks/mutations";
import { useForm } from "../../Hooks/useForm";
import { useLocalizer } from "../../Hooks/useLocalizer";

export const EXPENSE_ICONS = {
    tableFee: "table-furniture",
    printing: "printer-outline",
    travel: "train",
    shipping: "truck-outline",
    other: "dots-horizontal",
};

/** Edits `expense`, or without one adds an expense. */
const ExpenseSheet = ({ eventId, expense, onClose }) => {
    const { t } = useLocalizer();
    const createExpense = useCreateExpense();
    const updateExpense = useUpdateExpense();
    const deleteExpense = useDeleteExpense();
    const [isDeleting, setIsDeleting] = useState(false);
    const form = useForm({
        schema: expenseSchema,
        initialValues: {
            category: expense?.category ?? EXPENSE_CATEGORIES[0],
            amount: String(expense?.amount ?? ""),
            note: expense?.note ?? "",
        },
        onSave: (input, finish) =>
            expense
                ? updateExpense.run({ ...input, expenseId: expense.id }, finish)
                : createExpense.run({ ...input, eventId }, finish),
        onFinish: onClose,
    });
    const categoryField = form.getField("category");
    const getCategoryName = category => t(`reconciliation.expenseCategories.${category}`);

    return (
        <FormSheet
            form={form}
            title={t(expense ? "reconciliation.editExpense" : "reconciliation.addExpense")}
            headerAction={
                expense && (
                    <Button
                        size="small"
                        tone="plainError"
                        label={t("common.delete")}
                        onPress={() => setIsDeleting(true)}
                    />
                )
            }
        >
            <Field label={t("reconciliation.expenseCategory")}>
                <View
                    role="radiogroup"
                    aria-label={t("reconciliation.expenseCategory")}
                    style={layout.wrap}
                >
                    {EXPENSE_CATEGORIES.map(category => (
                        <Chip
                            key={category}
                            icon={EXPENSE_ICONS[category]}
                            label={getCategoryName(category)}
                            isSelected={category === categoryField.value}
                            onPress={() => categoryField.onChange(category)}
                        />
                    ))}
                </View>
            </Field>
            <AmountField
                autoFocus={!expense}
                label={t("common.amount")}
                {...form.getField("amount")}
            />
            <TextField isOptional label={t("common.note")} {...form.getField("note")} />
            {isDeleting && (
                <DeleteDialog
                    name={getCategoryName(expense.category)}
                    action={deleteExpense}
                    recordId={expense.id}
                    onDeleted={form.finish}
                    onClose={() => setIsDeleting(false)}
                />
            )}
        </FormSheet>
    );
};

export default ExpenseSheet;
