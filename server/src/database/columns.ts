import {Column, type ColumnOptions} from 'typeorm';

/** Millisecond precision, as in JavaScript, so that a value survives a round trip through a cursor. */
export function InstantColumn(options: ColumnOptions = {}): PropertyDecorator {
    return Column('timestamptz', {precision: 3, ...options});
}
