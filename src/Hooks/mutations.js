import noop from "lodash/noop";
import { createCashMovement, deleteCashMovement, saveCashCount } from "../Api/cash";
import { voidSaleAndRestoreCart } from "../Api/checkout";
import { deleteConsignment, setConsignment } from "../Api/consignments";
import {
    closeEvent,
    createEvent,
    deleteEvent,
    openEvent,
    selectEvent,
    setBroughtFilter,
    updateEvent,
} from "../Api/events";
import { createExpense, deleteExpense, updateExpense } from "../Api/expenses";
import {
    archiveProduct,
    createProduct,
    deleteProduct,
    reorderProducts,
    unarchiveProduct,
    updateProduct,
} from "../Api/products";
import { setPaymentMethod, voidSale } from "../Api/sales";
import { updateSettings } from "../Api/settings";
import { addStock, adjustStock, setBroughtCount, setBroughtCounts } from "../Api/stock";
import { adjustStockToCount, saveStockCounts } from "../Api/stockCounts";
import { clearLastSale } from "../Stores/cartStore";
import { useAction } from "./useAction";
import { useRefreshAfterWrite } from "./useRefreshAfterWrite";
import { useServices } from "./useServices";

/** The mutation key of every write that changes the contents of a backup. */
export const WRITE_KEY = ["write"];

/** Returns a hook for the action `write(database, parameters)`. See useAction. */
const createWriteHook = (write, { mutationKey = WRITE_KEY, onCommit = noop } = {}) => {
    const useWrite = () => {
        const { database } = useServices();
        const refreshAfterWrite = useRefreshAfterWrite();
        return useAction({
            mutationKey,
            mutationFn: parameters => write(database, parameters),
            onSuccess: () => {
                onCommit();
                return refreshAfterWrite();
            },
        });
    };
    return useWrite;
};

export const useCreateEvent = createWriteHook(createEvent);
export const useUpdateEvent = createWriteHook(updateEvent);
export const useSelectEvent = createWriteHook(selectEvent, { mutationKey: ["selection"] });
export const useOpenEvent = createWriteHook(openEvent);
export const useCloseEvent = createWriteHook(closeEvent);
export const useDeleteEvent = createWriteHook(deleteEvent);
export const useSetBroughtFilter = createWriteHook(setBroughtFilter);

export const useCreateProduct = createWriteHook(createProduct);
export const useUpdateProduct = createWriteHook(updateProduct);
export const useReorderProducts = createWriteHook(reorderProducts);
export const useArchiveProduct = createWriteHook(archiveProduct);
export const useUnarchiveProduct = createWriteHook(unarchiveProduct);
export const useDeleteProduct = createWriteHook(deleteProduct);

export const useSetBroughtCount = createWriteHook(setBroughtCount);
export const useSetBroughtCounts = createWriteHook(setBroughtCounts);
export const useAddStock = createWriteHook(addStock);
export const useAdjustStock = createWriteHook(adjustStock);
export const useSetConsignment = createWriteHook(setConsignment);
export const useDeleteConsignment = createWriteHook(deleteConsignment);

export const useVoidSale = createWriteHook(voidSale, { onCommit: clearLastSale });
export const useSetPaymentMethod = createWriteHook(setPaymentMethod, { onCommit: clearLastSale });
export const useVoidSaleAndRestoreCart = createWriteHook(voidSaleAndRestoreCart);

export const useSaveCashCount = createWriteHook(saveCashCount);
export const useCreateCashMovement = createWriteHook(createCashMovement);
export const useDeleteCashMovement = createWriteHook(deleteCashMovement);
export const useSaveStockCounts = createWriteHook(saveStockCounts);
export const useAdjustStockToCount = createWriteHook(adjustStockToCount);
export const useCreateExpense = createWriteHook(createExpense);
export const useUpdateExpense = createWriteHook(updateExpense);
export const useDeleteExpense = createWriteHook(deleteExpense);

export const useUpdateSettings = createWriteHook(updateSettings);
