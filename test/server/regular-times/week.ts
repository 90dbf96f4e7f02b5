/** What a parishioner sees from Sunday 10 January, as "Sun 08:00 mass". */
export async function weekOf(guest, parish, from = '2027-01-10', to = '2027-01-16') {
  const { occurrences } = await guest.listOccurrences({ parishIds: [parish.id], from, to });

  return occurrences.map(({ localDate, start, category, cancelled }) => {
    const day = new Date(localDate).toUTCString().slice(0, 3);

    return `${day} ${start.slice(11, 16)} ${category}${cancelled ? ' cancelled' : ''}`;
  });
}
