import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { bus, manyBuses, MONDAYS, UNVERIFIED } from './support/buses';
import { firstWords, phone, spoken, tap, times, type, withPhoneAndServer } from './support/phone';
import { server } from './support/server';

withPhoneAndServer();

const TO_DEOGHAR = bus('Dumka 07:00 > Basukinath 07:50 > Deoghar 09:30');
const TO_RANCHI = bus('Dumka 08:00 > Jamtara 10:00 > Ranchi 15:00', UNVERIFIED);
/** Enough buses that the board's groups start closed. */
const TO_SAHIBGANJ = manyBuses(24, 'Dumka', 'Sahibganj');

const openBoard = async (link = 'Dumka') => {
  await phone.restart(`/city/${link}`);
  await screen.findByRole('button', { name: /^Day: / });
};
const openTab = (name) => fireEvent.press(screen.getByRole('tab', { name }));
const goingTo = async (text) => {
  await tap(/^Going to/);
  await type('Going to', text);
};
const submit = () => fireEvent(screen.getByPlaceholderText(/^Going to/), 'submitEditing');
const setClock = async (time) => {
  phone.setClock(`2027-01-06 ${time}`);
  await phone.returnToApp();
};

const headings = () =>
  screen.getAllByRole('heading').map(({ props }) => props.children.replaceAll('\u00a0', ' '));

describe('a board with no buses leads to adding one', () => {
  test('and says so if buses only arrive there', async () => {
    await server.seed(TO_DEOGHAR);
    await phone.launch('/city/Deoghar');
    await screen.findByText('Buses arrive at Deoghar, but none is listed leaving it.');
    await tap('Add this route');
    await screen.findByLabelText(/^Stop 1.*Deoghar/);

    await phone.restart('/browse');
    await waitFor(() => expect(firstWords('suggestion')).toEqual(['Basukinath', 'Dumka']));
  });

  test('and claims no arrivals if there are none', async () => {
    await phone.launch('/city/Pakur?state=Jharkhand&kind=city');
    await screen.findByText(/^None is listed leaving/);
    expect(screen.getByRole('button', { name: 'Add this route' })).toBeTruthy();
  });
});

describe('towns', () => {
  test('the main ones are those that most buses reach, and one opens with the arrival there', async () => {
    await server.seed(
      TO_DEOGHAR,
      TO_RANCHI,
      bus('Dumka 09:00 > Basukinath 09:50 > Godda 12:00', UNVERIFIED),
      bus('Dumka 10:00 > Basukinath 10:50'),
      bus('Dumka 06:00 > Basukinath 06:50 > Deoghar 08:30')
    );
    await openBoard();
    expect(spoken('main-town')).toHaveLength(4);
    expect(spoken('main-town')[0]).toBe(
      'Basukinath, 4 buses, next 7:00 AM, in 10 minutes, Verified.'
    );
    expect(spoken('destination-group')[0]).toContain('3 more pass through');

    await tap(/^Basukinath, 4 buses/);
    expect(times()).toEqual(['7:00 AM', '9:00 AM', '10:00 AM', '6:00 AM']);
    expect(spoken('departure-row')[0]).toMatch(/to Deoghar.*arrives Basukinath 7:50 AM/);
    expect(screen.getByText(/^4 buses · last listed 10:00\sAM$/)).toBeTruthy();

    await phone.pressBack();
    await tap('All 5 towns');
    expect(firstWords('reached-place')).toEqual([
      'Basukinath',
      'Deoghar',
      'Godda',
      'Ranchi',
      'Jamtara',
    ]);
  });

  test('"Going to" lists every town, narrows in either script, and clears in one tap', async () => {
    await server.seed(TO_RANCHI, TO_DEOGHAR);
    await openBoard();
    await tap('Going to…');
    expect(spoken('reached-place')).toHaveLength(4);
    await type('Going to', 'बासुकी');
    fireEvent.press(screen.getByTestId('reached-place'));
    expect(screen.getByText('1 of 2 buses')).toBeTruthy();
    await tap('Any destination');
    expect(firstWords('destination-group')).toEqual(['To Deoghar', 'To Ranchi']);
  });

  test.each([
    ['Kollam', 'Kollamkode'],
    ['Kottayam', 'Kottayi'],
  ])('%s has no buses, and %s is only offered', async (typed, near) => {
    await server.seed(bus('Dumka 07:00 > Kollamkode 08:00 > Kottayi 09:00'));
    await openBoard();
    await goingTo(typed);
    submit();
    await screen.findByText(`No buses listed to “${typed}”`);
    expect(headings()).toContain('Did you mean…');
    expect(firstWords('reached-place')).toEqual([near]);
    expect(times()).toEqual([]);

    await tap(new RegExp(`^Search Dumka → ${typed}`));
    await screen.findByText('No buses found');
  });

  test('another spelling is pointed to, and then no bus is called the last', async () => {
    await server.seed(bus('Dumka 17:00 > Guruvayur 20:00'), bus('Dumka 20:12 > Guruvayoor 23:00'));
    phone.setClock('2027-01-06 19:45');
    await openBoard('Dumka?to=Guruvayur');
    expect(spoken('reached-place')).toEqual([expect.stringMatching(/^Guruvayoor, 1 bus.*8:12 PM/)]);
    expect(screen.queryByText(/No more buses|last listed/)).toBeNull();
    await tap(/^Guruvayoor/);
    expect(times()).toEqual(['8:12 PM']);
  });
});

describe('groups', () => {
  test('a closed one has its next three times, and stays open through a visit and a tick', async () => {
    await server.seed(
      ...TO_SAHIBGANJ,
      ...['06', '09', '10', '11'].map((hour) => bus(`Dumka ${hour}:00 > Deoghar 13:00`)),
      bus('Dumka 08:00 > Deoghar 13:00', UNVERIFIED)
    );
    await openBoard();
    expect(spoken('destination-group')[0]).toBe('To Deoghar, 5 buses, last listed 11:00 AM.');
    expect(times('group-time').slice(0, 3)).toEqual(['8:00 AM', '9:00 AM', '10:00 AM']);
    expect(screen.getAllByText('Unverified')).toHaveLength(2);
    expect(times()).toEqual([]);

    await tap(/^9:00\sAM to Deoghar/);
    await screen.findByLabelText(/Dumka.*Board here/);
    await phone.pressBack();
    await tap(/^To Deoghar/);
    expect(times()).toEqual(['9:00 AM', '10:00 AM', '11:00 AM', '8:00 AM', '6:00 AM']);
    await setClock('09:30');
    expect(times()).toEqual(['10:00 AM', '11:00 AM', '6:00 AM', '9:00 AM', '8:00 AM']);
  });

  test('trips within the city come last, and the last bus counts its last stand', async () => {
    await server.seed(
      bus('Khadgarha, Ranchi 09:00 > Dhurwa, Ranchi 09:40'),
      bus('Khadgarha, Ranchi 20:50 > Booty More, Ranchi 21:10 > Ramgarh 22:00')
    );
    phone.setClock('2027-01-06 21:00');
    await openBoard('Ranchi');
    expect(firstWords('destination-group')).toEqual(['To Ramgarh', 'To Dhurwa']);
    expect(headings()).toContain('Within Ranchi');
    expect(spoken('destination-group')[0]).toContain('last listed 9:10 PM');
    expect(spoken('departure-row')[0]).toMatch(/^9:10 PM.*from Booty More/);
  });

  test('an untimed stand is given no time of its own, and no last bus', async () => {
    await server.seed(bus('Ranchi 08:30 > Mandar ? > Kuru 10:15'));
    await openBoard('Mandar');
    expect(spoken('main-town')[0]).toContain('next Between 8:30 and 10:15 AM');
    expect(spoken('destination-group')).toEqual(['To Kuru, 1 bus.']);
  });

  test("a city's own buses ask for her stand, and then have main stops", async () => {
    await server.seed(
      bus('Kaloor, Kochi 07:00 > Edappally, Kochi 07:20 > Aluva, Kochi 08:00'),
      bus('Kaloor, Kochi 07:30 > Aluva, Kochi 08:30')
    );
    await openBoard('Kochi');
    expect(headings()).toContain('Where will you get on?');
    await tap('Edappally, 1 bus.');
    expect(spoken('main-town')).toEqual([expect.stringMatching(/^Aluva, 1 bus, next 7:20 AM/)]);
  });
});

test('a bus that was just due stays in view for a quarter of an hour', async () => {
  await server.seed(TO_DEOGHAR, ...manyBuses(24, 'Dumka', 'Godda').slice(3));
  phone.setClock('2027-01-06 07:07');
  await openBoard();
  expect(screen.getAllByText(/7:00\sAM was due 7\smin ago/)).toHaveLength(2);
  openTab('By time');
  expect(screen.getByText(/was due 7\smin ago, and may be late/)).toBeTruthy();
  await setClock('07:16');
  expect(screen.queryByText(/was due/)).toBeNull();
});

test('By time has a heading for each hour, and after the last bus names the next', async () => {
  await server.seed(TO_RANCHI, TO_DEOGHAR, bus('Dumka 08:45 > Deoghar 11:00'));
  await openBoard();
  openTab('By time');
  expect(times()).toEqual(['7:00 AM', '8:00 AM', '8:45 AM']);
  await setClock('07:30');
  expect(times()).toEqual(['8:00 AM', '8:45 AM', '7:00 AM']);
  expect(headings()).toEqual(expect.arrayContaining(['8 AM', 'Earlier today · 7 AM']));

  await setClock('08:50');
  expect(screen.getByText(/was due 5\smin ago/)).toBeTruthy();
  expect(screen.queryByText('No more buses listed today')).toBeNull();
  await setClock('22:00');
  expect(screen.getByText('No more buses listed today')).toBeTruthy();
  expect(screen.getByText(/^The next listed bus: tomorrow 7:00/)).toBeTruthy();
});

test("an hour that is both tomorrow's and earlier today's has a heading for each", async () => {
  await server.seed(bus('Dumka 03:20 > Deoghar 05:00'), bus('Dumka 03:45 > Deoghar 05:30'));
  phone.setClock('2027-01-06 23:30');
  await openBoard('Dumka?view=time');
  expect(headings()).toEqual(expect.arrayContaining(['Tomorrow · 3 AM', 'Earlier today · 3 AM']));
});

describe('filters', () => {
  const RANCHI = [
    bus('Khadgarha, Ranchi 06:40 > Booty More, Ranchi 07:00 > Ramgarh 08:00'),
    bus('Booty More, Ranchi 18:00 > Ramgarh 19:00', MONDAYS),
    bus('Booty More, Ranchi 17:30 > Ramgarh 18:30 > Barhi 20:00'),
    bus('Booty More, Ranchi 17:45 > Bero 19:00'),
    bus('ITI, Ranchi 18:00 > Gumla 20:00'),
  ];
  const chooseStand = async (name) => {
    await tap(/^Stand: /);
    await tap(name);
  };

  test('stand, day, hour and town combine, and an empty answer has a way out', async () => {
    await server.seed(...RANCHI);
    await openBoard('Ranchi?view=time');
    expect(times()).toHaveLength(5);
    await chooseStand(/^Booty More, 4 buses/);
    await screen.findByText('4 of 5 buses · Booty More');
    await tap(/^Day: /);
    await tap('Friday');
    expect(times()).toEqual(['7:00 AM', '5:30 PM', '5:45 PM']);
    await tap(/^Time: /);
    await tap(/^5\sPM$/);
    await goingTo('ramgarh');
    submit();
    expect(times()).toEqual(['5:30 PM']);

    await tap(/^Time: /);
    await tap('Night');
    await screen.findByText('No listed bus matches');
    await tap('Show from now');
    expect(times()).toEqual(['7:00 AM', '5:30 PM', '6:00 PM']);
  });

  test('the tab and the stand are remembered for each city', async () => {
    await server.seed(...RANCHI);
    await openBoard('Ranchi');
    openTab('By time');
    await chooseStand(/^ITI, 1 bus/);
    await openBoard('Ramgarh');
    expect(screen.getByRole('tab', { name: 'Destinations', selected: true })).toBeTruthy();
    await openBoard('Ranchi');
    expect(screen.getByRole('tab', { name: 'By time', selected: true })).toBeTruthy();
    expect(times()).toEqual(['6:00 PM']);

    await chooseStand(/^All stands/);
    await openBoard('Ranchi');
    expect(times()).toHaveLength(5);
  });

  test('a stand keeps its name when its only bus is hidden', async () => {
    const ids = await server.seed(...RANCHI);
    await openBoard('Ranchi');
    await chooseStand(/^ITI, 1 bus/);
    await server.hide(ids.at(-1));
    await openBoard('Ranchi');
    await screen.findByText('No listed bus matches');
    expect(screen.getByRole('button', { name: 'Stand: ITI' })).toBeTruthy();
    await tap('Show all stands');
    await screen.findByText('4 buses · 3 towns');
  });

  test('a stand that was renamed is not simply said to have no buses', async () => {
    await server.seed(...RANCHI);
    await openBoard('Ranchi');
    await chooseStand(/^ITI, 1 bus/);
    const stop = (name) => ({ kind: 'stop', name, city: 'Ranchi', state: 'Jharkhand' });
    await server.changeName({ from: stop('ITI'), to: stop('Piska More') });
    await openBoard('Ranchi');
    await screen.findByText(/may be listed under another name/);
    await chooseStand(/^Piska More, 1 bus/);
    await screen.findByText('1 of 5 buses · Piska More');
  });

  test('a link with nonsense in it still opens the board', async () => {
    await server.seed(...RANCHI);
    await openBoard('Ranchi?view=x&after=25:99&day=soon&stand=nowhere&to=%3F');
    expect(screen.getByRole('button', { name: 'Stand: Unknown stop' })).toBeTruthy();
    await chooseStand(/^All stands/);
    await tap(/^Going to/);
    await tap('Any destination');
    await screen.findByText('5 buses · 4 towns');
  });
});

test('after one look, the board, its routes and any search from the city work offline', async () => {
  const [, toRanchi] = await server.seed(TO_DEOGHAR, TO_RANCHI);
  await openBoard();
  const online = spoken('departure-row');
  await phone.goOffline();

  await openBoard();
  expect(spoken('departure-row')).toEqual(online);
  expect(screen.getByText(/Offline – cached data/)).toBeTruthy();

  await phone.restart(`/bus/${toRanchi}`);
  await screen.findByText('Jamtara');

  await phone.restart('/results?from=dumka&to=jamtara');
  await screen.findByTestId('next-bus');
  expect(spoken('next-bus')[0]).toContain('Last listed bus');
  await phone.restart('/results?from=Dumka&to=Pakur');
  await screen.findByText('No buses found');
});

test('a large board shows its next buses first, and a part of it never passes for the whole', async () => {
  await server.seed(...manyBuses(400, 'Dumka', 'Deoghar'));
  await server.fail({ kind: 'hold', path: 'cursor=' });
  await openBoard();
  expect(screen.getByText(/Loading the rest: \d+ of 400 buses/)).toBeTruthy();
  expect(spoken('leaving-soon')[0]).toMatch(/^6:50 AM to Deoghar, Leaving now/);
  expect(spoken('main-town')).toEqual([]);

  await phone.goOffline();
  await openBoard();
  await screen.findByText(/Only part of this board is saved: \d+ of 400 buses/);
  expect(spoken('destination-group')[0]).not.toContain('last');
  expect(screen.getByText('The list ends here, but there may be more buses')).toBeTruthy();

  await phone.goOnline();
  await screen.findByText('400 buses · 1 town');
  expect(firstWords('main-town')).toEqual(['Deoghar']);
});

describe('the city picker', () => {
  test('lists saved boards first, then the busiest', async () => {
    await server.seed(TO_DEOGHAR, TO_RANCHI);
    await openBoard('Jamtara');
    await phone.restart();
    await tap('Browse from city');
    await waitFor(() =>
      expect(spoken('suggestion')).toEqual([
        'Jamtara, Jharkhand, 1 bus, saved.',
        'Dumka, Jharkhand, 2 buses.',
        'Basukinath, Jharkhand, 1 bus.',
      ])
    );
    await tap(/^Dumka/);
    expect(await screen.findByText('Buses from Dumka')).toBeTruthy();
  });

  test('offline, says which cities are saved whole, and which have only some buses', async () => {
    await server.seed(TO_DEOGHAR, TO_RANCHI);
    await openBoard('Jamtara');
    await phone.restart('/results?from=Dumka&to=Deoghar');
    await screen.findByTestId('next-bus');
    await phone.goOffline();
    await phone.restart('/browse');
    expect(spoken('suggestion')).toEqual([
      'Jamtara, Jharkhand, 1 bus, saved.',
      'Dumka, Jharkhand, partly saved.',
    ]);
    await tap(/^Dumka/);
    await screen.findByText('These are the saved buses. There may be more');
    expect(firstWords('destination-group')).toEqual(['To Deoghar', 'To Ranchi']);
  });

  test('offline with nothing saved, offers a city that opens when the signal returns', async () => {
    await server.seed(TO_DEOGHAR);
    await phone.goOffline();
    await phone.launch('/browse');
    await screen.findByText(/^Offline, and no city is saved yet/);
    await tap(/^Dumka/);
    await screen.findByText('Nothing is saved for this search');
    await phone.goOnline();
    await screen.findByText('1 bus · 2 towns');
  });
});

test('a main town names the stand when its next bus has left an earlier one', async () => {
  await server.seed(bus('Khadgarha, Ranchi 06:45 > Booty More, Ranchi 07:00 > Ramgarh 08:00'));
  await phone.launch('/city/Ranchi');
  await screen.findByTestId('main-town');
  expect(spoken('main-town')[0]).toMatch(/7:00 AM, in 10 minutes, from Booty More/);
});
