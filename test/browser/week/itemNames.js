// createTestFirm: Shop holds 50 elbows, 20 tees and 30.5 m of pipe, and van
// AB12 CDE holds 6 of 6 elbows.
export const ELBOW = '15mm Elbow';
export const TEE = '22mm Equal Tee';
export const PIPE = '15mm Copper Pipe';
