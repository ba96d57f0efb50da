/** The columns of an account that the whole company may see. */
export const selectUsers = (db) =>
    db
        .selectFrom('users')
        .select(['id', 'companyId', 'username', 'fullName', 'email', 'phone'])
        .select(['avatarId', 'role', 'managerId', 'active', 'createdAt']);

export const toUser = (row) => ({
    ...row,
    avatarUrl: row.avatarId && `/files/${row.avatarId}/thumbnail`,
});
