/** The text of branches, bookings and the account. */
export const visitSubjects = {};
