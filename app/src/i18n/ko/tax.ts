export const tax = { defaultAccount: '기본 계좌', unnamedAccount: '이름 없는 계좌' };
