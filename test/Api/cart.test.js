import times from "lodash/times";
import { updateCart } from "../../src/Api/cart";
import { closeEvent } from "../../src/Api/events";
import {
    addProduct,
    getPaidLineKey,
    setLineQuantity,
    setPriceOverride,
} from "../../src/Domain/cart";
import { createStockedEvent, fillCart } from "../helpers/factories";
import { getRemainingCount, getStoredCart } from "../helpers/queries";

let database, event, product;

const tapTile = () => updateCart(database, cart => addProduct(cart, product.id));

beforeEach(async () => {
    ({ database, event, product } = await createStockedEvent({ broughtCount: 7 }));
});

test("twenty taps at once add twenty", async () => {
    await Promise.all(times(20, tapTile));

    expect((await getStoredCart(database)).lines).toMatchObject([{ quantity: 20 }]);
});

test("operations apply in the order of their calls", async () => {
    const carts = await Promise.all([
        tapTile(),
        updateCart(database, cart => setLineQuantity(cart, getPaidLineKey(product.id), 5)),
        tapTile(),
    ]);

    expect(carts.map(cart => cart.lines[0].quantity)).toEqual([1, 5, 6]);
});

test("the cart does not change the remaining count", async () => {
    await tapTile();

    expect(await getRemainingCount(database, { event, product })).toBe(7);
});

test("a tap needs an open event", async () => {
    await closeEvent(database, event.id);

    await expect(tapTile()).rejects.toMatchObject({ code: "EVENT_NOT_OPEN" });
});

test.each([1_000_000, -1, "300", undefined])(
    "the price override %p is refused and the cart stays",
    async price => {
        const originalCart = await fillCart(database, { product, quantity: 3 });

        await expect(
            updateCart(database, cart => setPriceOverride(cart, product.id, price)),
        ).rejects.toMatchObject({ code: "INVALID_INPUT" });

        expect(await getStoredCart(database)).toEqual(originalCart);
    },
);
