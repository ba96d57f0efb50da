import { Type } from '../../components/common/Type.js';
import { Page } from '../../components/ui/Page.js';
import { RecordList } from '../../components/ui/RecordList.js';
import { Row } from '../../components/ui/Row.js';
import { usePagedList } from '../../hooks/usePagedList.js';
import { usePeopleById } from '../../hooks/usePeople.js';
import { describeAuditEntry } from '../../utils/auditWording.js';
import { dayAndTime } from '../../utils/dates.js';
import { dotted, nameOf } from '../../utils/wording.js';

export const AuditScreen = () => {
    const people = usePeopleById();

    function renderEntry(entry) {
        const { title, icon, summary } = describeAuditEntry(entry, people);
        const author = entry.actorId ? nameOf(people[entry.actorId]) : 'Command line';
        const detail = (
            <>
                {summary ? <Type variant="detail">{summary}</Type> : null}
                <Type variant="detail" muted>
                    {dotted(author, dayAndTime(entry.at))}
                </Type>
            </>
        );
        return <Row icon={icon} tone="neutral" title={title} detail={detail} />;
    }

    return (
        <Page title="Audit log">
            <RecordList {...usePagedList('/audit')} renderItem={renderEntry} />
        </Page>
    );
};
