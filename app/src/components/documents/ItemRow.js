import { colors } from '../../theme/index.js';
import { RoundButton } from '../common/RoundButton.js';
import { Highlighted } from '../search/Highlighted.js';
import { Row } from '../ui/Row.js';
import { Tick } from '../ui/Tick.js';
import { ItemFacts } from './ItemFacts.js';
import { ItemIcon } from './ItemIcon.js';

export const MenuButton = ({ item, onPress }) => (
    <RoundButton
        kind="plain"
        icon="dots-vertical"
        label={`Actions for ${item.name}`}
        onPress={onPress}
    />
);

/** While choosing several, `checked` is a boolean and the item is a checkbox. */
export const choosingProps = (checked) =>
    checked !== undefined && { role: 'checkbox', 'aria-checked': checked };

/** A file or folder in a list. A search's result also shows where its words were found. */
export const ItemRow = ({ item, checked, onMenu, ...touch }) => (
    <Row
        leading={<ItemIcon item={item} />}
        title={
            item.nameHighlights ? (
                <Highlighted variant="rowTitle" text={item.name} ranges={item.nameHighlights} />
            ) : (
                item.name
            )
        }
        detail={
            <>
                {item.matchedIn === 'content' && (
                    <Highlighted
                        variant="detail"
                        color={colors.textSoft}
                        lines={3}
                        text={item.snippet}
                        ranges={item.highlights}
                    />
                )}
                <ItemFacts item={item} />
            </>
        }
        trailing={checked !== undefined && <Tick checked={checked} />}
        control={checked === undefined && onMenu && <MenuButton item={item} onPress={onMenu} />}
        {...choosingProps(checked)}
        {...touch}
    />
);
