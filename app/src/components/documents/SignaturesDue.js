import { useNavigation } from '@react-navigation/native';
import { useSignatureCount } from '../../hooks/useSigning.js';
import { counted } from '../../utils/wording.js';
import { Card } from '../ui/Card.js';
import { Row } from '../ui/Row.js';

/** A signer may have no other access to the file, and then no listing shows its badge. */
export const SignaturesDue = () => {
    const navigation = useNavigation();
    const count = useSignatureCount();

    return (
        count > 0 && (
            <Card flush>
                <Row
                    chevron
                    icon="draw"
                    tone="warning"
                    title={`${counted(count, 'document')} to sign`}
                    detail="It is your turn"
                    onPress={() => navigation.navigate('Signatures')}
                />
            </Card>
        )
    );
};
