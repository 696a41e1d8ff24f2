import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Line} from 'react-native-svg';

import {Text} from '../../components/Text';
import {formatRank} from '../../entities/Rank';
import {
    calculateRankChartLayout,
    describeRankHistory,
    formatWeek,
    LIVE_RANK_LABEL,
    type RankHistory,
} from '../../entities/RankHistory';
import {spacing} from '../../styles/metrics';
import {useColors} from '../../styles/useColors';

interface Props {
    history: RankHistory;
    liveRank: number;
}

const HEIGHT = 96;
const TICK_HEIGHT = 24;
/** Leaves room for half of a point at each side. */
const HORIZONTAL_INSET_PERCENT = 3;
const MAX_LABEL_SCALE = 1.3;

const styles = StyleSheet.create({
    chart: {flexDirection: 'row', gap: spacing.xs},
    // The labels overlap at the top of their column, which gives it their width, and `top` then moves each one down.
    tick: {height: TICK_HEIGHT, marginBottom: -TICK_HEIGHT, justifyContent: 'center'},
    plot: {flex: 1},
    weeks: {flexDirection: 'row', justifyContent: 'space-between'},
});

function calculateLeft(x: number): string {
    return `${HORIZONTAL_INSET_PERCENT + x * (100 - 2 * HORIZONTAL_INSET_PERCENT)}%`;
}

function calculateTop(y: number): number {
    return TICK_HEIGHT / 2 + y * (HEIGHT - TICK_HEIGHT);
}

export function RankChart({history, liveRank}: Props): ReactElement {
    const colors = useColors();
    const {points, ticks} = calculateRankChartLayout(history, liveRank);
    const labelProps = {variant: 'caption', color: 'textMuted', maxFontSizeMultiplier: MAX_LABEL_SCALE} as const;

    return (
        <View
            accessible
            role="img"
            aria-label={`Rank by week. ${describeRankHistory(history, liveRank)}`}
            style={styles.chart}>
            <View>
                {ticks.map(({rank, y}) => (
                    <View key={rank} style={[styles.tick, {top: calculateTop(y) - TICK_HEIGHT / 2}]}>
                        <Text {...labelProps}>{formatRank(rank)}</Text>
                    </View>
                ))}
            </View>
            <View style={styles.plot}>
                <Svg width="100%" height={HEIGHT}>
                    {ticks.map(({rank, y}) => (
                        <Line
                            key={rank}
                            x1="0"
                            x2="100%"
                            y1={calculateTop(y)}
                            y2={calculateTop(y)}
                            stroke={colors.border}
                        />
                    ))}
                    {points.map((point, index) => {
                        const previous = points[index - 1] ?? point;
                        return (
                            <G key={point.x}>
                                <Line
                                    x1={calculateLeft(previous.x)}
                                    y1={calculateTop(previous.y)}
                                    x2={calculateLeft(point.x)}
                                    y2={calculateTop(point.y)}
                                    stroke={colors.primary}
                                    strokeWidth={2.5}
                                />
                                <Circle
                                    cx={calculateLeft(point.x)}
                                    cy={calculateTop(point.y)}
                                    r={4}
                                    fill={colors.primary}
                                />
                            </G>
                        );
                    })}
                </Svg>
                <View style={styles.weeks}>
                    <Text {...labelProps}>{formatWeek(history[0].weekOf)}</Text>
                    <Text {...labelProps}>{LIVE_RANK_LABEL}</Text>
                </View>
            </View>
        </View>
    );
}
