import { PeopleList } from '../../components/people/PeopleList.js';
import { AddButton } from '../../components/ui/AddButton.js';
import { Page } from '../../components/ui/Page.js';
import { useMe } from '../../hooks/usePeople.js';

const everyone = () => true;

export const DirectoryScreen = ({ navigation }) => {
    const isAdmin = useMe().role === 'admin';

    return (
        <Page title="Directory">
            <PeopleList
                include={isAdmin ? everyone : undefined}
                onPress={({ id }) => navigation.navigate('Colleague', { id })}
            />
            {isAdmin && (
                <AddButton
                    title="Issue account"
                    icon="account-plus"
                    onPress={() => navigation.navigate('Account')}
                />
            )}
        </Page>
    );
};
