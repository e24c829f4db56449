import { useIsFocused, useNavigationState, useRoute } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { getLastBackupTime, getRecordCounts } from "../Api/backup";
import { listConsignorNames } from "../Api/consignments";
import { getCoverDataUri } from "../Api/covers";
import { getEventUsage, listEventSummaries } from "../Api/events";
import { getProductUsage, listProducts } from "../Api/products";
import { getProductHistory, getReport } from "../Api/reports";
import { getExportRowPreview } from "../Api/saleLines";
import { getSale, hasSales, listSales } from "../Api/sales";
import { getSetupProgress } from "../Api/setupProgress";
import { listCarryOverSources, listStockLevels, listStockMovements } from "../Api/stock";
import { COVERS_KEY, RECORDS_KEY } from "./queryClient";
import { useServices } from "./useServices";

const useIsBackgroundTab = () => {
    const { key } = useRoute();
    return useNavigationState(
        ({ type, routes, index }) => type === "tab" && routes[index].key !== key,
    );
};

/** Returns a hook that runs `read(database, parameters)` while its screen is in focus. */
const createQueryHook = (name, read) => {
    const useScreenQuery = (parameters, { isEnabled = true } = {}) => {
        const { database } = useServices();
        const isFocused = useIsFocused();
        const isBackgroundTab = useIsBackgroundTab();
        return useQuery({
            queryKey: [...RECORDS_KEY, name, parameters],
            queryFn: () => read(database, parameters),
            enabled: isFocused && isEnabled,
            // A background tab cannot appear without rendering, so no write needs to render it.
            // A covered stack screen stays subscribed, because the back swipe reveals it.
            subscribed: isFocused || !isBackgroundTab,
        });
    };
    return useScreenQuery;
};

export const useEventSummaries = createQueryHook("eventSummaries", listEventSummaries);
export const useEventUsage = createQueryHook("eventUsage", getEventUsage);
export const useSetupProgress = createQueryHook("setupProgress", getSetupProgress);

export const useProducts = createQueryHook("products", listProducts);
export const useProductUsage = createQueryHook("productUsage", getProductUsage);
export const useProductHistory = createQueryHook("productHistory", getProductHistory);

export const useStockLevels = createQueryHook("stockLevels", listStockLevels);
export const useStockMovements = createQueryHook("stockMovements", listStockMovements);
export const useCarryOverSources = createQueryHook("carryOverSources", listCarryOverSources);
export const useConsignorNames = createQueryHook("consignorNames", listConsignorNames);

export const useSale = createQueryHook("sale", getSale);
export const useHasSales = createQueryHook("hasSales", hasSales);
export const useSales = createQueryHook("sales", listSales);

export const useReport = createQueryHook("report", getReport);
export const useExportRowPreview = createQueryHook("exportRowPreview", getExportRowPreview);

export const useRecordCounts = createQueryHook("recordCounts", getRecordCounts);
export const useLastBackupTime = createQueryHook("lastBackupTime", getLastBackupTime);

/** A cover's data never changes under its id, so it is read once and no write refetches it. */
export const useCoverDataUri = coverId => {
    const { database } = useServices();
    return useQuery({
        queryKey: [...COVERS_KEY, coverId],
        queryFn: () => getCoverDataUri(database, coverId),
        enabled: coverId !== null,
    }).data;
};
