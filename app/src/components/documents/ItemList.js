import { useAwaitedSignature } from '../../hooks/useSigning.js';
import { isFolder } from '../../stores/documents/locations.js';
import { mayEdit } from '../../stores/documents/rights.js';
import { DropZone } from '../files/DropZone.js';
import { RecordList } from '../ui/RecordList.js';
import { ItemRow } from './ItemRow.js';
import { ItemTile } from './ItemTile.js';

const kindOf = (item) => item.kind;

const Entry = ({ item, index, grid, selection, actions, isAway, onDrop }) => {
    const flowId = useAwaitedSignature(item.id);
    const props = {
        item,
        checked: selection.isChosen(item),
        onPress: () => (selection.chosen ? selection.toggle(item) : actions.open(item, flowId)),
        onLongPress: () => selection.toggle(item),
        onMenu: () => actions.showMenu(item, { isAway }),
    };
    const shown = grid ? <ItemTile {...props} isLeft={index % 2 === 0} /> : <ItemRow {...props} />;
    if (!isFolder(item)) return shown;
    return (
        <DropZone outlined disabled={!mayEdit(item)} onDrop={(picked) => onDrop(picked, item.id)}>
            {shown}
        </DropZone>
    );
};

/**
 * Files and folders as rows or as a `grid`, to open, choose or act on. `onDrop(picked, folderId)`
 * takes what is dropped on one of its folders. The other props are a `RecordList`'s.
 */
export const ItemList = ({ grid, selection, actions, isAway, onDrop, ...list }) => (
    <RecordList
        key={grid}
        {...list}
        cards={grid}
        numColumns={grid ? 2 : 1}
        getItemType={kindOf}
        renderItem={(item, index) => (
            <Entry {...{ item, index, grid, selection, actions, isAway, onDrop }} />
        )}
    />
);
