import { COMPANY_BUSY_ERROR } from './companyQueue.js';

// SQLSTATE classes: connection, rollback, resources and operator intervention.
// Codes: read-only standby, idle timeout, connections disabled, lock timeout.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)...$|^(25006|25P03|55000|55P03)$/;

const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

// pg gives these errors no code.
const DRIVER_CONNECTION_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether `error` means that the database is busy or unreachable. */
export function isTransientDatabaseError(error) {
  return (
    error === COMPANY_BUSY_ERROR ||
    error.syscall === 'connect' ||
    TRANSIENT_SQLSTATE.test(error.code) ||
    NETWORK_ERROR_CODES.has(error.code) ||
    DRIVER_CONNECTION_MESSAGE.test(error.message)
  );
}
