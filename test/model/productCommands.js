import fc from "fast-check";
import pull from "lodash/pull";
import remove from "lodash/remove";
import uniqBy from "lodash/uniqBy";
import without from "lodash/without";
import {
    archiveProduct,
    deleteProduct,
    reorderProducts,
    unarchiveProduct,
    updateProduct,
} from "../../src/Api/products";
import { createSingleProduct } from "../helpers/factories";
import { COVER, NAME, PRICE } from "./arbitraries";
import { removeCartLines } from "./cartCommands";
import { assertRefusal, defineCommand } from "./defineCommand";
import { getStock, hasProductSales, listSingleProducts } from "./model";

const PRODUCT_INPUT = { name: NAME, price: PRICE, coverDataUri: COVER };
const COMPONENT_TARGETS = { firstProduct: listSingleProducts, secondProduct: listSingleProducts };
const COMPONENT_QUANTITY = fc.integer({ min: 1, max: 3 });

const targets = { product: model => model.products };

const listSets = model => model.products.filter(product => product.components !== null);

const createComponents = ({ firstProduct, secondProduct, quantity }) =>
    uniqBy(
        [
            { product: firstProduct, quantity },
            { product: secondProduct, quantity: 1 },
        ],
        component => component.product,
    );

const getKindFields = components =>
    components === null
        ? { kind: "single" }
        : {
              kind: "set",
              components: components.map(({ product, quantity }) => ({
                  productId: product.id,
                  quantity,
              })),
          };

const isComponent = (product, components) =>
    components.some(component => component.product === product);

/** Returns the error code with which the change of kind must be refused, or null. */
const getKindChangeRefusal = (model, product, components) => {
    if (
        hasProductSales(model, product) ||
        model.events.some(event => getStock(event, product).hasMovements)
    ) {
        return "PRODUCT_KIND_LOCKED";
    }
    const allComponents = [
        ...(components ?? []),
        ...listSets(model).flatMap(set => set.components),
    ];
    return isComponent(product, allComponents) ? "NESTED_SET" : null;
};

export const runCreateProduct = async ({
    model,
    database,
    name,
    price,
    coverDataUri = null,
    components = null,
}) => {
    const fields = { name, price, coverDataUri };
    const { id } = await createSingleProduct(database, { ...fields, ...getKindFields(components) });
    model.products.push({ id, ...fields, components, archived: false });
};

export const PRODUCT_COMMANDS = [
    defineCommand("createProduct", { weight: 2, input: PRODUCT_INPUT, run: runCreateProduct }),
    defineCommand("createSet", {
        weight: 3,
        targets: COMPONENT_TARGETS,
        input: { ...PRODUCT_INPUT, quantity: COMPONENT_QUANTITY },
        run: values => runCreateProduct({ ...values, components: createComponents(values) }),
    }),
    defineCommand("updateProduct", {
        weight: 3,
        targets,
        input: { changes: fc.record(PRODUCT_INPUT, { requiredKeys: [] }) },
        run: async ({ database, product, changes }) => {
            const update = updateProduct(database, { productId: product.id, ...changes });
            if (product.components?.length === 0) {
                await assertRefusal(update, "INVALID_INPUT");
                return;
            }
            await update;
            Object.assign(product, changes);
        },
    }),
    defineCommand("replaceComponents", {
        targets: { set: listSets, ...COMPONENT_TARGETS },
        input: { quantity: COMPONENT_QUANTITY },
        run: async ({ database, set, ...values }) => {
            const components = createComponents(values);
            await updateProduct(database, { productId: set.id, ...getKindFields(components) });
            set.components = components;
        },
    }),
    defineCommand("changeKind", {
        targets: { ...targets, ...COMPONENT_TARGETS },
        input: { quantity: COMPONENT_QUANTITY },
        run: async ({ model, database, product, ...values }) => {
            const components = product.components === null ? createComponents(values) : null;
            const update = updateProduct(database, {
                productId: product.id,
                ...getKindFields(components),
            });
            const refusalCode = getKindChangeRefusal(model, product, components);
            if (refusalCode !== null) {
                await assertRefusal(update, refusalCode);
                return;
            }
            await update;
            product.components = components;
            for (const event of model.events) {
                delete event.stocks[product.id];
            }
        },
    }),
    defineCommand("reorderProducts", {
        targets,
        run: async ({ model, database, product }) => {
            await reorderProducts(database, [product.id]);
            model.products = [product, ...without(model.products, product)];
        },
    }),
    defineCommand("archiveProduct", {
        targets,
        run: async ({ model, database, product }) => {
            await archiveProduct(database, product.id);
            product.archived = true;
            removeCartLines(model, line => line.product === product);
        },
    }),
    defineCommand("unarchiveProduct", {
        weight: 2,
        targets: { product: model => model.products.filter(product => product.archived) },
        run: async ({ database, product }) => {
            const update = unarchiveProduct(database, product.id);
            if (product.components?.length === 0) {
                await assertRefusal(update, "SET_EMPTY");
                return;
            }
            await update;
            product.archived = false;
        },
    }),
    defineCommand("deleteProduct", {
        targets,
        run: async ({ model, database, product }) => {
            const deletion = deleteProduct(database, product.id);
            if (hasProductSales(model, product)) {
                await assertRefusal(deletion, "PRODUCT_HAS_SALES");
                return;
            }
            await deletion;
            pull(model.products, product);
            for (const set of listSets(model)) {
                remove(set.components, component => component.product === product);
                set.archived ||= set.components.length === 0;
            }
            removeCartLines(model, line => line.product === product || line.product.archived);
        },
    }),
];
