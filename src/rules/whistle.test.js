import { caseMessageSchema, findCaseDeadline, isEmployeeMentioned, lookupSchema } from './whistle';

describe('isEmployeeMentioned', () => {
  const employee = { fullName: 'Zoë von der Heide', email: 'zvh@fernhill.example' };

  it.each(['Regards, ZOE', 'It is Zoë’s shift', 'Ask Ms Heide.', 'Write to ZVH@fernhill.example'])(
    'finds the employee in %j',
    text => {
      expect(isEmployeeMentioned(text, employee)).toBe(true);
    },
  );

  it.each(['Der Schutz wurde von der Maschine genommen', 'In Heidelberg'])(
    'finds nobody in %j',
    text => {
      expect(isEmployeeMentioned(text, employee)).toBe(false);
    },
  );

  it('finds a name in a script without spaces', () => {
    expect(isEmployeeMentioned('私は山田太郎です', { ...employee, fullName: '山田太郎' })).toBe(
      true,
    );
  });
});

describe('lookupSchema', () => {
  it('ignores case, spaces and hyphens', () => {
    expect(lookupSchema.parse({ caseCode: ' k7qm 4xtd', pin: '4829-1637 0554 2718 ' })).toEqual({
      caseCode: 'K7QM4XTD',
      pin: '4829163705542718',
    });
  });
});

describe('caseMessageSchema', () => {
  it.each([
    [20_000, true],
    [20_001, false],
  ])('counts %i emoji as the server does', (emojiCount, expected) => {
    expect(caseMessageSchema.safeParse({ body: '🙂'.repeat(emojiCount) }).success).toBe(expected);
  });
});

describe('findCaseDeadline', () => {
  const progress = {
    status: 'received',
    acknowledgeDueDate: '2027-01-18',
    feedbackDueDate: '2027-04-11',
  };

  it.each([
    ['2027-01-14', 'neutral'],
    ['2027-01-15', 'warning'],
    ['2027-01-18', 'warning'],
    ['2027-01-19', 'danger'],
  ])('gives the acknowledgement on %s the tone %s', (today, tone) => {
    expect(findCaseDeadline(progress, today)).toMatchObject({ kind: 'acknowledge', tone });
  });

  it('returns the feedback date once the case is acknowledged', () => {
    expect(
      findCaseDeadline({ ...progress, acknowledgeDueDate: undefined }, '2027-01-19').date,
    ).toBe('2027-04-11');
  });

  it('returns null for a closed case', () => {
    expect(findCaseDeadline({ ...progress, status: 'closed' }, '2027-01-19')).toBeNull();
  });
});
