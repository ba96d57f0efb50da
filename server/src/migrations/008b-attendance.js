export async function up(db, { text, primary, required, defaultTo, references, index }) {
    await db.schema
        .createTable('sites')
        .addColumn('id', text, primary)
        .addColumn('companyId', text, references('companies'))
        .addColumn('name', text, required)
        .addColumn('lat', 'double precision', required)
        .addColumn('lng', 'double precision', required)
        .addColumn('radiusM', 'integer', required)
        .execute();
    await index('sites', ['companyId', 'id']);

    // The site's name is copied, so that the record still reads true when the site is gone.
    const punchColumns = (name) => (table) =>
        table
            .addColumn(`${name}At`, text)
            .addColumn(`${name}ReceivedAt`, text)
            .addColumn(`${name}Lat`, 'double precision')
            .addColumn(`${name}Lng`, 'double precision')
            .addColumn(`${name}PhotoId`, text)
            .addColumn(`${name}SiteName`, text)
            .addColumn(`${name}DistanceM`, 'integer')
            .addColumn(`${name}Outside`, 'boolean', defaultTo(false));

    await db.schema
        .createTable('attendance')
        .addColumn('id', text, primary)
        .addColumn('userId', text, references('users'))
        .addColumn('date', text, required)
        .addColumn('siteId', text)
        .addColumn('onLeave', 'boolean', defaultTo(false))
        .$call(punchColumns('checkIn'))
        .$call(punchColumns('checkOut'))
        .addUniqueConstraint('attendance_day', ['userId', 'date'])
        .execute();
    await index('attendance', ['checkInPhotoId']);
    await index('attendance', ['checkOutPhotoId']);
}
