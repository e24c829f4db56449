import ListRow from "./ListRow";
import ProductThumbnail from "./ProductThumbnail";

/** A ListRow with the product's thumbnail and name. */
const ProductRow = ({ product, ...rowProps }) => (
    <ListRow leading={<ProductThumbnail product={product} />} title={product.name} {...rowProps} />
);

export default ProductRow;
