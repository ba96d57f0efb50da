import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../../theme/index.js';
import { tableRows } from '../../utils/tableRows.js';
import { Type } from '../common/Type.js';
import { Notice } from '../ui/Notice.js';

const MAX_COLUMNS = 50;
const MEASURED_ROWS = 200;

function layOut(text) {
    const rows = tableRows(text);
    const columnCount = rows.reduce((most, row) => Math.max(most, row.length), 0);
    const measured = rows.slice(0, MEASURED_ROWS);
    const widths = Array.from({ length: Math.min(columnCount, MAX_COLUMNS) }, (_, column) => {
        const letters = Math.max(...measured.map((row) => row[column]?.length ?? 0));
        return Math.min(Math.max(letters * 8 + 24, 72), 260);
    });
    return { rows, widths, columnCount };
}

const TableRow = ({ cells, widths, isHeading }) => (
    <View style={[styles.row, isHeading && styles.heading]}>
        {widths.map((width, column) => (
            <Type
                key={column}
                variant={isHeading ? 'label' : 'detail'}
                lines={12}
                selectable
                style={[styles.cell, { width }]}
            >
                {cells[column]}
            </Type>
        ))}
    </View>
);

/** Delimited text as a table that scrolls both ways. */
export const TableView = ({ text }) => {
    const { rows, widths, columnCount } = useMemo(() => layOut(text), [text]);
    const width = widths.reduce((sum, each) => sum + each, 0);

    return (
        <>
            {columnCount > MAX_COLUMNS && (
                <Notice text={`Showing the first ${MAX_COLUMNS} of ${columnCount} columns.`} />
            )}
            <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
                <View style={[styles.grow, { width }]}>
                    <FlashList
                        data={rows}
                        tabIndex={0}
                        renderItem={({ item, index }) => (
                            <TableRow cells={item} widths={widths} isHeading={index === 0} />
                        )}
                    />
                </View>
            </ScrollView>
        </>
    );
};

const styles = StyleSheet.create({
    grow: { flexGrow: 1 },
    row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
    heading: { backgroundColor: colors.primaryPale },
    cell: {
        flexGrow: 1,
        paddingHorizontal: 10,
        paddingVertical: 8,
        borderRightWidth: 1,
        borderRightColor: colors.divider,
    },
});
