import { layout } from "./layoutStyles";
import Typography from "./Typography";

const HeaderTitle = ({ children }) => (
    <Typography
        role="heading"
        variant="subtitle"
        color="onHeader"
        align="center"
        numberOfLines={1}
        style={layout.fill}
    >
        {children}
    </Typography>
);

export default HeaderTitle;
