/** The people above someone, nearest first, as `{id, role, active}`. */
export function managersAbove(db, userId) {
    return db
        .withRecursive('chain', (query) =>
            query
                .selectFrom('users')
                .select((eb) => ['managerId as id', eb.lit(1).as('level')])
                .where('id', '=', userId)
                .unionAll(
                    query
                        .selectFrom('chain')
                        .innerJoin('users', 'users.id', 'chain.id')
                        .select((eb) => ['managerId as id', eb('level', '+', 1).as('level')]),
                ),
        )
        .selectFrom('chain')
        .innerJoin('users', 'users.id', 'chain.id')
        .select(['users.id', 'role', 'active'])
        .orderBy('level')
        .execute();
}

/** The ids of everyone below the actor, at any depth. An employee has no team. */
export async function teamOf(db, actor) {
    if (actor.role === 'employee') return [];
    const rows = await db
        .withRecursive('team', (query) =>
            query
                .selectFrom('users')
                .select('id')
                .where('managerId', '=', actor.id)
                .union(
                    query
                        .selectFrom('team')
                        .innerJoin('users', 'users.managerId', 'team.id')
                        .select('users.id'),
                ),
        )
        .selectFrom('team')
        .select('id')
        .execute();
    return rows.map(({ id }) => id);
}
