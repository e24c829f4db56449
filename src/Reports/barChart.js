import range from "lodash/range";

const MARGIN = { top: 10, bottom: 22, left: 44 };
const MAX_GRID_INTERVAL_COUNT = 4;
const BAR_WIDTH_RATIO = 0.66;
const MAX_BAR_WIDTH = 44;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_RADIUS = 5;
const MIN_LABEL_SPACING = 40;

/** Returns the smallest of 1, 2, 5, 10, 20, … that covers `maxValue` in a few intervals. */
const calculateGridStep = maxValue => {
    const minStep = Math.max(1, maxValue / MAX_GRID_INTERVAL_COUNT);
    const magnitude = 10 ** Math.floor(Math.log10(minStep));
    return [1, 2, 5, 10].map(factor => factor * magnitude).find(step => step >= minStep);
};

/**
 * Returns the geometry of a vertical bar chart, for the screen and the PDF alike. Each of `bars`
 * has a `value`, and is returned with its rectangle and the position of its label.
 */
export const layOutBarChart = ({ bars, width, height }) => {
    const maxValue = Math.max(1, ...bars.map(bar => bar.value));
    const gridStep = calculateGridStep(maxValue);
    const axisMax = Math.ceil(maxValue / gridStep) * gridStep;
    const baselineY = height - MARGIN.bottom;
    const scaleValue = value => (value / axisMax) * (baselineY - MARGIN.top);
    const slotWidth = (width - MARGIN.left) / bars.length;
    const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
    const labelInterval = Math.ceil(MIN_LABEL_SPACING / slotWidth);

    return {
        plotX: MARGIN.left,
        gridLines: range(0, axisMax + 1, gridStep).map(value => {
            const y = baselineY - scaleValue(value);
            return { value, y, labelX: MARGIN.left - 6, labelY: y + 4 };
        }),
        bars: bars.map((bar, index) => {
            const centerX = MARGIN.left + (index + 0.5) * slotWidth;
            const barHeight = bar.value === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, scaleValue(bar.value));
            return {
                ...bar,
                rectangle: {
                    x: centerX - barWidth / 2,
                    y: baselineY - barHeight,
                    width: barWidth,
                    height: barHeight,
                    rx: Math.min(MAX_BAR_RADIUS, barWidth / 3),
                },
                hasLabel:
                    index % labelInterval === 0 && centerX + MIN_LABEL_SPACING / 2 <= width + 1,
                labelX: centerX,
                labelY: height - 5,
            };
        }),
    };
};
