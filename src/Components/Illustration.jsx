import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { useColors } from "../Hooks/useTheme";

const NAVY = "#0D47A1";
const BLUE = "#1976D2";
const SKY = "#2196F3";
const LIGHT_BLUE = "#64B5F6";
const PINK = "#FF4081";
const AMBER = "#FFC107";
const WHITE = "#FFFFFF";
const INK = "#212121";

const LINE_PROPS = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" };

const SHAPES = {
    table: (
        <>
            <Path
                d="M21 104h158v35c-13 9-19-7-31.6-7s-19 11-31.6 11-19-11-31.6-11-19 11-31.6 11S34 128 21 136z"
                fill={SKY}
            />
            <Rect x={38} y={40} width={39} height={58} rx={4} fill={BLUE} />
            <Circle cx={57.5} cy={63} r={8.5} fill={WHITE} />
            <Rect x={46} y={79} width={23} height={4} rx={2} fill={WHITE} />
            <Rect x={84} y={67} width={43} height={9} rx={3} fill={LIGHT_BLUE} />
            <Rect x={87} y={77} width={43} height={9} rx={3} fill={PINK} />
            <Rect x={84} y={87} width={43} height={9} rx={3} fill={LIGHT_BLUE} />
            <Path d="M144 69h24l5 28h-34z" fill={AMBER} />
            <Path
                d="m151 76 5 7 5-7m-5 7v8m-4-7.5h8m-8 3.5h8"
                stroke={INK}
                strokeWidth={2}
                {...LINE_PROPS}
            />
            <Rect x={14} y={96} width={172} height={10} rx={5} fill={NAVY} />
        </>
    ),
    calendar: (
        <>
            <Rect x={50} y={38} width={100} height={92} rx={12} fill={WHITE} />
            <Path d="M50 50a12 12 0 0 1 12-12h76a12 12 0 0 1 12 12v14H50z" fill={BLUE} />
            <Path d="M74 31v15m52-15v15" stroke={NAVY} strokeWidth={7} {...LINE_PROPS} />
            <Path
                d="M68 81h8m20 0h8m20 0h8M68 97h8m20 0h8M68 113h8"
                stroke={LIGHT_BLUE}
                strokeWidth={7}
                {...LINE_PROPS}
            />
            <Circle cx={138} cy={118} r={22} fill={AMBER} />
            <Path d="M138 108v20m-10-10h20" stroke={INK} strokeWidth={4} {...LINE_PROPS} />
        </>
    ),
    box: (
        <>
            <Rect x={60} y={42} width={24} height={50} rx={3} fill={PINK} />
            <Rect x={87} y={30} width={26} height={62} rx={3} fill={AMBER} />
            <Rect x={116} y={47} width={24} height={45} rx={3} fill={LIGHT_BLUE} />
            <Path d="M67 53h10m17-11h12m17 16h10" stroke={WHITE} strokeWidth={4} {...LINE_PROPS} />
            <Rect x={50} y={78} width={100} height={54} rx={8} fill={BLUE} />
            <Rect x={43} y={72} width={114} height={16} rx={6} fill={NAVY} />
            <Rect x={84} y={99} width={32} height={9} rx={4.5} fill={WHITE} />
        </>
    ),
    chart: (
        <>
            <Rect x={50} y={86} width={21} height={40} rx={5} fill={LIGHT_BLUE} />
            <Rect x={76} y={44} width={21} height={82} rx={5} fill={BLUE} />
            <Rect x={102} y={68} width={21} height={58} rx={5} fill={SKY} />
            <Rect x={128} y={96} width={21} height={30} rx={5} fill={PINK} />
            <Rect x={36} y={119} width={128} height={10} rx={5} fill={NAVY} />
            <Circle cx={142} cy={48} r={17} fill={AMBER} />
            <Path
                d="m136 39 6 9 6-9m-6 9v9m-5-8.5h10m-10 4h10"
                stroke={INK}
                strokeWidth={2.2}
                {...LINE_PROPS}
            />
        </>
    ),
};

/** `name` is "table", "calendar", "box" or "chart". */
const Illustration = ({ name }) => {
    const colors = useColors();
    return (
        <View aria-hidden style={styles.frame}>
            <Svg width={200} height={156} viewBox="0 0 200 156">
                <Circle cx={100} cy={78} r={78} fill={colors.primaryContainer} />
                {SHAPES[name]}
            </Svg>
        </View>
    );
};

export default Illustration;

const styles = StyleSheet.create({
    frame: { alignSelf: "center" },
});
