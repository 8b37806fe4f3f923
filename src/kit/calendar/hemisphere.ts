/** The tz database's cities beyond 8 degrees south. Nearer the equator neither set of seasons is truer. */
const SOUTHERN_CITIES = `
  Antananarivo Apia Asuncion Auckland Bahia Blantyre Buenos_Aires Campo_Grande Catamarca Chatham Christmas
  Cocos Comoro Cordoba Coyhaique Cuiaba Dili Easter Efate Fakaofo Fiji Funafuti Gaborone Gambier
  Guadalcanal Harare Johannesburg Jujuy Kerguelen La_Paz La_Rioja Lima Luanda Lubumbashi Lusaka Maceio
  Maputo Marquesas Maseru Mauritius Mayotte Mbabane Mendoza Montevideo Niue Norfolk Noumea Pago_Pago
  Pitcairn Port_Moresby Porto_Velho Punta_Arenas Rarotonga Recife Reunion Rio_Branco Rio_Gallegos Salta
  San_Juan San_Luis Santiago Sao_Paulo South_Georgia St_Helena Stanley Tahiti Tongatapu Tucuman Ushuaia
  Wallis Windhoek
`.split(/\s+/);

/** A time zone says where the device is, and needs no permission. An unknown one counts as northern. */
export function isSouthern(timeZone: string | null): boolean {
  if (!timeZone) return false;
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  return /^(Australia|Antarctica)\//.test(timeZone) || SOUTHERN_CITIES.includes(city);
}
