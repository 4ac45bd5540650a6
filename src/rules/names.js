// Parts of a person's name.
export const getFirstName = fullName => fullName.trim().split(/\s+/)[0];
