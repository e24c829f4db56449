import { screen } from "@testing-library/react-native";
import { fillField, pressControl } from "../../helpers/controls";
import { launchRegister, sellProducts } from "../../helpers/register";

test("the search box keeps its text after a failed read and Retry", async () => {
    const { services } = await launchRegister();
    await pressControl("Search");
    await fillField("Search products", "Vol");
    services.sqlite.failOnce(sql => sql.includes("FROM stock_movements"));
    await sellProducts("Vol.3");

    await pressControl("Retry");

    expect(await screen.findByLabelText("Search products")).toHaveDisplayValue("Vol");
});
