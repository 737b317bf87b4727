import { TestCaller } from '@relief/server/testing/test-caller';

/** A citizen's account on a server that runs in another process. */
export async function signUp(url: string): Promise<TestCaller> {
  const account = { name: 'Ana Example', password: 'high ground 42', userType: 'citizen' };
  const { token } = await new TestCaller(url).must('POST', '/api/accounts', account);
  return new TestCaller(url, token);
}
