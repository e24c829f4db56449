import { screen } from "@testing-library/react-native";
import { pressButtons, sellProducts } from "./support/controls";
import { launchRegister } from "./support/launch";

test("a saved sale removes the message that nothing was saved", async () => {
    const { services } = await launchRegister();
    services.sqlite.failOnce(sql => sql === "COMMIT");
    await sellProducts("Vol.3");

    await pressButtons("Complete");

    expect(screen.queryByText(/Nothing was saved/)).toBeNull();
});
