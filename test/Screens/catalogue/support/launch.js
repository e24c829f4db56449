import { pressControl } from "../../../helpers/controls";
import { launchTab } from "../../../helpers/navigation";

export const launchCatalogue = async services => {
    await launchTab(services, "Stock");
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
