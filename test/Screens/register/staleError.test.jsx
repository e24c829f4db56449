import { screen } from "@testing-library/react-native";
import { pressControl } from "../../helpers/controls";
import { launchRegister, sellProducts } from "../../helpers/register";
import { failNextStatement } from "../../helpers/writeFailures";

test("a saved sale removes the message that nothing was saved", async () => {
    const { services } = await launchRegister();
    failNextStatement(services, "COMMIT");
    await sellProducts("Vol.3");

    await pressControl("Complete");

    expect(screen.queryByText(/Nothing was saved/)).toBeNull();
});
