import ListRow from "./ListRow";
import ProductThumbnail from "./ProductThumbnail";

/** A ListRow with the product's thumbnail and name. `numberOfLines={0}` shows a long name whole. */
const ProductRow = ({ product, ...rowProps }) => (
    <ListRow
        leading={<ProductThumbnail product={product} />}
        title={product.name}
        numberOfLines={3}
        {...rowProps}
    />
);

export default ProductRow;
