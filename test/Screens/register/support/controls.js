import { fireEvent } from "@testing-library/react-native";
import { flushUpdates } from "../../../helpers/app";
import { getButton, pressControl } from "../../../helpers/controls";
import { getTile } from "../../../helpers/register";

const CART_SUMMARY_LABEL = /^Cart, /;

export const getCartSummary = () => getButton(CART_SUMMARY_LABEL);

export const expandCart = () => pressControl(CART_SUMMARY_LABEL);

export const longPressTile = async productName => {
    fireEvent(getTile(productName), "longPress");
    await flushUpdates();
};
