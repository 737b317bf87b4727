import type { ImportField } from '@relief/domain/imports/vocabulary';

/** The usual column names for each field, likeliest first, in lower case and without spaces. */
export const COLUMN_NAMES: Record<ImportField, string> = {
  lat: 'lat latitude latitud breite breitengrad enlem latdd y pointy geoy',
  lng: 'lng lon long longitude longitud lange langengrad boylam londd x pointx geox',
  address:
    'address fulladdress streetaddress address1 addressline1 addr street location direccion adresse adres coordinates gps latlng latlon',
  number:
    'number housenumber houseno addrhousenumber streetnumber addnumber no nr numero hausnummer',
  street: 'street streetname addrstreet road calle rue strasse',
  town: 'town city addrcity locality municipality village ciudad ville stadt ort',
  region: 'region state province addrstate estado provincia',
  postcode: 'postcode postalcode zip zipcode addrpostcode postal plz codigopostal codepostal',
  name: 'name sheltername placename facilityname sitename storename callername caller fullname contactname shelter nombre nom',
  kind: 'kind placekind placetype type',
  status: 'shelterstatus shelterstatuscode status',
  capacity: 'capacity evacuationcapacity maxcapacity beds capacidad',
  pets: 'pets petfriendly petsallowed',
  stepFree: 'stepfree wheelchairaccessible wheelchair accessible',
  reported:
    'reported reportedat writtenat datereported datetime timestamp received receivedat createdat created createddate calldate date fecha datum',
  time: 'time timereported calltime hora heure uhrzeit',
  category: 'category requesttype needtype type categoria categorie kategorie',
  urgency: 'urgency priority severity urgencia prioridad urgence',
  headcount:
    'headcount people numberofpeople noofpeople numpeople persons householdsize personas personnes',
  description: 'description details message request text summary need needs descripcion',
  notes: 'notes note comments comment remarks notas',
  phone:
    'phone phonenumber callbacknumber callback telephone tel mobile cell contactnumber telefono',
  id: 'id callid caseid casenumber ticket ticketid reference ref',
};
