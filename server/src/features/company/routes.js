import { newSite, settingChanges, siteChanges } from '../../../../domain/company.js';
import { idParams, pageQuery } from '../../../../domain/fields.js';
import { changeSettings, describeCompany } from './company.js';
import { addSite, changeSite, getSite, listSites, removeSite } from './sites.js';

export function routes(app, context) {
    app.get('/company', { schema: { summary: 'The company and its settings' } }, ({ actor }) =>
        describeCompany(context.db, actor),
    );
    app.patch(
        '/company',
        { schema: { summary: 'Change company settings (admins)', body: settingChanges } },
        ({ actor, body }) => changeSettings(context, actor, body),
    );
    app.get(
        '/sites',
        { schema: { summary: 'The places to check in at', querystring: pageQuery } },
        ({ actor, query }) => listSites(context, actor, query),
    );
    app.get(
        '/sites/:id',
        { schema: { summary: 'One site', params: idParams } },
        ({ actor, params }) => getSite(context.db, actor, params.id),
    );
    app.post(
        '/sites',
        { schema: { summary: 'Add a site (admins)', body: newSite } },
        ({ actor, body }) => addSite(context, actor, body),
    );
    app.patch(
        '/sites/:id',
        { schema: { summary: 'Change a site (admins)', params: idParams, body: siteChanges } },
        ({ actor, params, body }) => changeSite(context, actor, params.id, body),
    );
    app.delete(
        '/sites/:id',
        { schema: { summary: 'Remove a site (admins)', params: idParams } },
        ({ actor, params }) => removeSite(context, actor, params.id),
    );
}
