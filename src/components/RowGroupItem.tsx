import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from './Card';

interface Props {
    index: number;
    rowCount: number;
}

const styles = StyleSheet.create({
    continuedFromAbove: {borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0},
    continuedBelow: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
});

/** One row's slice of a `RowGroup`, for lists that render each row separately. */
export function RowGroupItem({index, rowCount, children}: PropsWithChildren<Props>): ReactElement {
    return (
        <Card
            isPadded={false}
            style={[index > 0 && styles.continuedFromAbove, index < rowCount - 1 && styles.continuedBelow]}>
            {children}
        </Card>
    );
}
