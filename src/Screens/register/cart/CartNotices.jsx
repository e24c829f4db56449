import { StyleSheet, View } from "react-native";
import Notice from "../../../Components/Notice";
import { RANGES } from "../../../Config/limits";
import { RADII, SHADOWS, SPACING } from "../../../Config/theme";
import { getLatestAdultBirthDate } from "../../../Domain/ageCheck";
import { getTodayIsoDate } from "../../../Domain/dates";
import { useAnnouncement } from "../../../Hooks/useAnnouncement";
import { useLocalizer } from "../../../Hooks/useLocalizer";

const describeAgeCheck = ({ t, formatIsoDate }) => {
    const { isoDate, era, eraYear } = getLatestAdultBirthDate(getTodayIsoDate());
    return t("register.ageCheck", {
        year: formatIsoDate(isoDate, "year"),
        monthDay: formatIsoDate(isoDate, "monthDay"),
        era: t(`register.eras.${era}`),
        eraYear: eraYear === 1 ? t("register.firstEraYear") : eraYear,
    });
};

const listNotices = ({ lines, shortages, isOverLimit }, localizer) => {
    const { t, formatAmount } = localizer;
    return [
        lines.some(line => line.product.ageRestricted) && {
            icon: "card-account-details-outline",
            message: describeAgeCheck(localizer),
        },
        shortages.length > 0 && {
            icon: "alert-outline",
            message: t("register.negativeStockNotice", {
                names: shortages.map(({ product }) => product.name).join(", "),
            }),
            numberOfLines: 1,
        },
        isOverLimit && {
            icon: "alert-circle-outline",
            tone: "error",
            message: t("register.overLimit", { amount: formatAmount(RANGES.amount.max) }),
        },
    ].filter(Boolean);
};

/** Notices never block: touches pass through them to the tiles below. */
const CartNotices = ({ checkout, style }) => {
    const notices = listNotices(checkout, useLocalizer());
    useAnnouncement(notices.map(notice => notice.message).join(" "));
    if (notices.length === 0) {
        return null;
    }
    return (
        <View style={[styles.layer, style]}>
            <View style={styles.box}>
                {notices.map(notice => (
                    <Notice key={notice.icon} {...notice} style={styles.notice} />
                ))}
            </View>
        </View>
    );
};

export default CartNotices;

const styles = StyleSheet.create({
    layer: { pointerEvents: "none" },
    box: { borderRadius: RADII.control, boxShadow: SHADOWS.floating, overflow: "hidden" },
    notice: { gap: 6, paddingHorizontal: SPACING.sm, paddingVertical: 5, borderRadius: 0 },
});
