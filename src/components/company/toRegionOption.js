// The picker option of a country or region from `GET /holiday-regions`.

export const toRegionOption = ({ code, name }) => ({ value: code, label: name });
