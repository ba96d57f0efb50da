import { forbidden } from '../../../../domain/errors.js';

export function requireAdmin(actor) {
    if (actor.role !== 'admin') throw forbidden('Only an admin can do this');
}

export function requireManagerOrAdmin(actor) {
    if (actor.role === 'employee') throw forbidden('Only a manager or an admin can do this');
}
