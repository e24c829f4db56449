import { screen } from "@testing-library/react-native";
import { openTab, pressControl, renderApp } from "../../helpers/app";

export const launchCatalogue = async services => {
    await renderApp(services);
    await openTab("Stock");
    await pressControl("Catalogue");
};

export const launchNewProductForm = async services => {
    await launchCatalogue(services);
    await pressControl("Add product");
};

export const launchProductForm = async (services, productName) => {
    await launchCatalogue(services);
    await pressControl(productName);
};

export const findProductRow = name => screen.findByRole("button", { name });
