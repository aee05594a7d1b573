import {readCode} from './readCells';

function joinFilled(texts, separator) {
  return texts.filter(Boolean).join(separator);
}

function getAddress({address, address2, postalCode, city, region, country}) {
  // An address with a state is written the American way.
  const cityLine = region
    ? `${joinFilled([city, region], ', ')} ${postalCode ?? ''}`.trim()
    : joinFilled([postalCode, city], ' ');
  return joinFilled([address, address2, cityLine, country], '\n');
}

function getCustomerName({name, firstName, lastName, company}) {
  // Beside `Vorname`, the German `Name` is the last name.
  const isLastName = firstName && lastName === undefined;
  return name && !(isLastName && !name.includes(firstName))
    ? name
    : joinFilled([firstName, lastName ?? name], ' ') || company;
}

export function readCustomer(fields) {
  return {
    name: getCustomerName(fields),
    email: fields.email,
    phone: readCode(fields.phone ?? '', 'phone'),
    address: getAddress(fields),
    note: fields.note,
  };
}

export function readSupplier(fields) {
  const personName = joinFilled([fields.firstName, fields.lastName], ' ');
  return {
    name: fields.name || personName,
    contact: fields.contact || (fields.name && personName),
    email: fields.email,
    phone: readCode(fields.phone ?? '', 'phone'),
  };
}
